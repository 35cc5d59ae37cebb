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
