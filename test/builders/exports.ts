import type { Photo } from '../../src/domain/photo'
import type { ReportOptions } from '../../src/domain/report'
import type { ExportPhoto } from '../../src/export/exportPhoto'
import { buildPhoto } from './photos'

export const REPORT_OPTIONS: ReportOptions = {
    title: 'Weekly inspection',
    projectName: 'Bridge',
    summary: '',
    blocksPerPage: 2,
    paperSize: 'a4',
    showSignatureLine: false,
}

export const SAMPLE_SENTENCES = {
    english: 'Pump 3 seal replaced. Two cracks need a follow-up visit. ',
    hindi: 'पंप 3 की सील बदली गई। पूर्वी आधार पर दो दरारें हैं। ',
    arabic: 'تم استبدال مانع تسرب المضخة. يوجد شقان في الدعامة الشرقية. ',
    tamil: 'பம்ப் முத்திரை மாற்றப்பட்டது. கிழக்கு தூணில் இரண்டு விரிசல்கள் உள்ளன. ',
    chinese: '三号泵密封件已更换。东侧桥台有两处裂缝，需要复查。',
}

export function repeatToLength(text: string, graphemeCount: number) {
    const graphemes = [...new Intl.Segmenter().segment(text)]
    return Array.from(
        { length: graphemeCount },
        (_, index) => graphemes[index % graphemes.length]?.segment,
    ).join('')
}

export function buildExportPhoto(overrides?: Partial<Photo>): ExportPhoto {
    return {
        photo: buildPhoto(overrides),
        number: 1,
        date: '2027-01-08',
        fileStatus: 'present',
        fileByteCount: 4_000_000,
        thumbnailByteCount: 150_000,
    }
}
