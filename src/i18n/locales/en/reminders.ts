export const remindersText = {}
