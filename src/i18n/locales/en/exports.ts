export const exportsText = {}
