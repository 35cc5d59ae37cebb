import { cameraText } from './en/camera'
import { exportsText } from './en/exports'
import { libraryText } from './en/library'
import { remindersText } from './en/reminders'
import { reportsText } from './en/reports'
import { shellText } from './en/shell'
import { stampText } from './en/stamp'

export const en = {
    ...shellText,
    ...cameraText,
    ...stampText,
    ...libraryText,
    ...remindersText,
    ...reportsText,
    ...exportsText,
}
