export const remindersText = {
    iosPermissions: {
        camera: 'Trigpoint uses the camera to take your field photos.',
        location:
            'Trigpoint stamps each photo with the coordinates and altitude where you took it.',
        photoLibrary:
            'Trigpoint uses only the pictures that you choose, for a report or as your logo.',
        photoLibraryAdd:
            'Trigpoint saves a copy of each stamped photo to your photo library.',
    },
    reminders: {
        notificationTitle: 'Time to share your photo',
        notificationBody: 'Tap to open it.',
        channelName: 'Reminders: {{sound}}',
        notificationsOff:
            'Notifications are off, so Trigpoint cannot remind you.',
        exactAlarmsOff:
            'Reminders may arrive late until you allow alarms and reminders.',
        sheetTitle: 'Remind me to share',
        alreadySet: 'Already set',
        tomorrow: 'Tomorrow',
        dateTime: '{{date}}, {{time}}',
        save: 'Save reminder',
        saved: 'Reminder set: {{time}}',
        pastTime: 'That time has passed. Choose a later one.',
        limitReached:
            'The limit is {{limit, number}} reminders. Remove some first.',
        sound: 'Sound',
        previewHint: 'Tap a sound to hear it.',
        systemSoundHint: 'Any sound from your phone’s settings',
        chooseSystemSound: 'Choose',
        settingsTitle: 'Share reminders',
        automatic: 'Remind me after each photo',
        delay: 'When to remind me',
        delayLabel: 'Minutes later',
        delayHint: 'From 1 to 1440 (24 hours)',
        delayInvalid: 'Choose between 1 minute and 24 hours (1440 minutes).',
        minutesLater_one: '{{count, number}} minute later',
        minutesLater_other: '{{count, number}} minutes later',
        hoursLater_one: '{{count, number}} hour later',
        hoursLater_other: '{{count, number}} hours later',
        upcoming: 'Upcoming',
        overdue_one: '{{count, number}} reminder is overdue',
        overdue_other: '{{count, number}} reminders are overdue',
        clearOverdue: 'Clear',
        retention_one: 'Overdue reminders stay here for {{count, number}} day.',
        retention_other:
            'Overdue reminders stay here for {{count, number}} days.',
        remove: 'Remove reminder: {{name}}',
        removed_one: '{{count, number}} reminder removed',
        removed_other: '{{count, number}} reminders removed',
        emptyTitle: 'No reminders',
        emptyMessage:
            'Set one on any photo that you need to send later, or switch on automatic reminders in Settings.',
        choosePhoto: 'Choose a photo',
    },
    reminderPresets: {
        in30Minutes: 'In 30 minutes',
        in1Hour: 'In 1 hour',
        in3Hours: 'In 3 hours',
        tomorrowMorning: 'Tomorrow morning',
    },
    sounds: {
        chime: 'Chime',
        bell: 'Bell',
        marimba: 'Marimba',
        harp: 'Harp',
        pulse: 'Pulse',
        beacon: 'Beacon',
        system: 'Phone sound',
    },
}
