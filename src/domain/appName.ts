export const APP_NAME = 'Trigpoint'
