export const reportsText = {}
