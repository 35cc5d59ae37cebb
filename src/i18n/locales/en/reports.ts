export const reportsText = {
    reportBuilder: {
        defaultTitle: 'Photo report',
    },
}
