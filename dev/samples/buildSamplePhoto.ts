import { set } from 'date-fns/set'
import { subDays } from 'date-fns/subDays'
import { subSeconds } from 'date-fns/subSeconds'
import { getUtcOffsetMinutes } from '../../src/domain/dateTime'
import type { Photo } from '../../src/domain/photo'
import { buildLocation, buildPhoto } from '../../test/builders/photos'
import { SCENES } from '../scenes/scenes'
import { getSampleSubject, SAMPLE_SUBJECTS } from './sampleSubjects'

/** The newest days are short, so that a small library spans several of them. */
const RECENT_DAY_COUNT = 20
const PHOTOS_PER_RECENT_DAY = 6
const PHOTOS_PER_OLDER_DAY = 40
const CAPTURE_INTERVAL_SECONDS = 683
const PENDING_SAMPLE_INTERVAL = 5
/** The EGM96 value in southern England. */
const GEOID_UNDULATION_M = 46

function getCaptureDate(index: number, now: Date): Date {
    const olderIndex = index - RECENT_DAY_COUNT * PHOTOS_PER_RECENT_DAY
    const [dayIndex, indexInDay] =
        olderIndex < 0
            ? [
                  Math.floor(index / PHOTOS_PER_RECENT_DAY),
                  index % PHOTOS_PER_RECENT_DAY,
              ]
            : [
                  RECENT_DAY_COUNT +
                      Math.floor(olderIndex / PHOTOS_PER_OLDER_DAY),
                  olderIndex % PHOTOS_PER_OLDER_DAY,
              ]
    const lastCapture =
        dayIndex === 0 ? now : set(subDays(now, dayIndex), { hours: 16 })
    return subSeconds(lastCapture, indexInDay * CAPTURE_INTERVAL_SECONDS)
}

/**
 * A deterministic record without files.
 *
 * @param sampleNumber Starts at 1, which is the newest photo. Every fifth photo is pending sync.
 */
export function buildSamplePhoto(
    id: string,
    sampleNumber: number,
    now: Date,
): Photo {
    const index = sampleNumber - 1
    const { sceneId, site, notes } = getSampleSubject(sampleNumber)
    const captureDate = getCaptureDate(index, now)
    const capturedAt = captureDate.toISOString()
    const isPending = sampleNumber % PENDING_SAMPLE_INTERVAL === 0
    const noteIndex = Math.floor(index / SAMPLE_SUBJECTS.length) % notes.length

    return buildPhoto({
        id,
        capturedAt,
        utcOffsetMinutes: getUtcOffsetMinutes(captureDate),
        status: isPending ? 'pending_sync' : 'stamped',
        width: SCENES[sceneId].width,
        height: SCENES[sceneId].height,
        location: buildLocation({
            lat: site.lat + 0.0006 * Math.sin(index * 1.7),
            lon: site.lon + 0.0011 * Math.sin(index * 2.9),
            accuracyM: 4 + (index % 5),
            altitudeMsl: site.altitudeMsl,
            altitudeHae: site.altitudeMsl + GEOID_UNDULATION_M,
        }),
        bearing: { degrees: (72 + index * 47) % 360, reference: 'true' },
        address: isPending ? null : site.address,
        weather: isPending
            ? null
            : {
                  tempC: 9 + (index % 4),
                  condition: index % 3 === 2 ? 'clear' : 'partly_cloudy',
                  humidityPct: 71 - (index % 12),
                  windMs: 4 - (index % 3),
                  fetchedAt: capturedAt,
              },
        dynamicNote: notes[noteIndex] ?? '',
        projectName: site.projectName,
        stampedProjectName: site.projectName,
    })
}
