export const libraryText = {
    photoGrid: {
        select: 'Select photos',
        selectedCount_one: '{{count, number}} selected',
        selectedCount_other: '{{count, number}} selected',
        endSelection: 'Cancel selection',
        pendingSync: 'Pending sync',
        syncFailed: 'Sync failed',
        rendering: 'Adding the stamp',
        hasReminder: 'Reminder set',
    },
    projects: {
        none: 'No project',
        create: 'New project',
        name: 'Project name',
        nameRequired: 'Enter a name',
        nameConflict: 'Another project already has this name',
    },
}
