export const stampText = {}
