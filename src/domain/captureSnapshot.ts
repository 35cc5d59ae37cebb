import type { Photo } from './photo'

/** Everything that a stamp shows. A stored photo is one, and so is the state of the live preview. */
export type CaptureSnapshot = Pick<
    Photo,
    | 'capturedAt'
    | 'utcOffsetMinutes'
    | 'localDate'
    | 'captureTimeKind'
    | 'location'
    | 'bearing'
    | 'address'
    | 'mapImagePath'
    | 'weather'
    | 'permanentNote'
    | 'dynamicNote'
    | 'templateId'
    | 'templateLayout'
    | 'stampSettings'
    | 'stampedProjectName'
    | 'logoPath'
    | 'edits'
>
