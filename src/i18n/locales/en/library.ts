export const libraryText = {}
