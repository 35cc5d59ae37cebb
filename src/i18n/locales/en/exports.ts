export const exportsText = {
    exports: {
        title_one: 'Export {{count, number}} photo',
        title_other: 'Export {{count, number}} photos',
        zip: {
            title: 'Photos (ZIP)',
            description: 'Full size, in their folders, with a list',
        },
        csv: {
            title: 'Spreadsheet (CSV)',
            description: 'Times, positions and notes for Excel',
        },
        kmz: {
            title: 'Google Earth (KMZ)',
            description: 'A pin with a picture for each photo',
        },
        geojson: {
            title: 'Map data (GeoJSON)',
            description: 'Points and notes for GIS software',
        },
        noPositions: 'The map formats need a photo that shows its position.',
        progressTitle: 'Preparing the file',
        notEnoughSpace:
            'This needs {{size}} of free space. Free some space or choose fewer photos.',
        readyTitle: 'Ready to share',
        splitNotice:
            'This is too large for one file. Share each part; every part opens by itself.',
        sharePart: 'Share part {{part}} of {{total}}',
        missingTitle_one: '{{count, number}} picture is not included',
        missingTitle_other: '{{count, number}} pictures are not included',
        missingMessage:
            'Missing or not stamped yet, so only the details are listed: {{names}}',
        changedTitle_one: '{{count, number}} file changed after it was saved',
        changedTitle_other:
            '{{count, number}} files changed after they were saved',
        changedMessage: 'Included, and marked in the list: {{names}}',
    },
    pdf: {
        defaultTitle: 'Photo report',
        preparedBy: 'Prepared by: {{name}}',
        volume: 'Volume {{volume}} of {{total}} · Photos {{range}}',
        volumeShort: 'Volume {{volume}}',
        photos: 'Photos',
        days: 'Days',
        created: 'Created',
        summary: 'Summary',
        positions: 'Photo positions',
        taken: 'Taken',
        clusterLegend: 'The number after + counts further photos at that spot.',
        mockedLegend: 'Amber marks a simulated location.',
        unplotted_one: '{{count, number}} photo has no position to show.',
        unplotted_other: '{{count, number}} photos have no position to show.',
        scale: {
            meters: '{{length}} m',
            kilometers: '{{length}} km',
            feet: '{{length}} ft',
            miles: '{{length}} mi',
        },
        signature: 'Signature',
        signatureDate: 'Date',
        page: 'Page {{page}} of {{total}}',
        continued: '{{date}} (continued)',
        labels: {
            dateAssigned: 'Date assigned',
            noteEdited: 'Note edited',
            markup: 'Markup added',
            outdated: 'Picture shows an earlier version',
            not_rendered: 'Not stamped yet',
            missing: 'Photo file missing',
        },
        noPicture: 'No picture available',
    },
    integrity: {
        checking: {
            title: 'Checking the file',
            description: 'Comparing it with its saved fingerprint',
        },
        unchanged: {
            title: 'Unchanged since it was saved',
            description: 'Checked just now',
        },
        changed: {
            title: 'Changed since it was saved',
            description: 'The file no longer matches its saved fingerprint',
        },
        missing: {
            title: 'No file to check',
            description: 'Its fingerprint and history are still saved',
        },
        unrecorded: {
            title: 'No fingerprint yet',
            description: 'It is saved together with the stamped photo',
        },
        failed: {
            title: 'The file could not be checked',
            description: 'Open this photo again to retry',
        },
        historyTitle: 'History',
        historyHint: 'Opens the history of this photo',
        events: {
            capture: 'Photo taken',
            import: 'Imported',
            scan: 'Completed by a sync scan',
            note: 'Note edited',
            markup: 'Markup changed',
        },
        files: {
            original: 'Original, without the stamp',
            earlier: 'Version {{version}}',
            current: 'Version {{version}} (current)',
        },
        noNewFile: 'No new file was saved for this step.',
        limits: 'A fingerprint (SHA-256) shows whether a file is exactly as this app saved it. It does not prove that the time, position or scene is true.',
    },
    verifyPhoto: {
        introTitle: 'Is this file one of yours?',
        introMessage:
            'Choose any file to see whether it is an exact copy of a photo in your gallery. The file stays on this phone.',
        choose: 'Choose a file',
        chooseAnother: 'Choose another file',
        matchTitle: 'Exact match',
        matches: {
            current: 'This file is the current version of the photo below.',
            earlier:
                'This file is an earlier version of the photo below. A newer version was saved since.',
            original:
                'This file is the original of the photo below, without the stamp.',
        },
        noMatchTitle: 'No match',
        noMatchMessage:
            'This file is not an exact copy of any photo in your gallery or recycle bin.',
        noMatchHint:
            'Any change gives no match, even a harmless one. Chat and mail apps often shrink pictures, so ask for the photo to be sent as a file or in a ZIP.',
        failedTitle: 'The file could not be read',
        failedMessage: 'Save it on this phone, then choose it again.',
        matchedPhoto: 'Matching photo',
        imported: 'Imported, not taken with this app',
        inRecycleBin: 'In the recycle bin',
        checkedFile: 'Checked file',
        fingerprint: 'Fingerprint (SHA-256)',
    },
}
