export const cameraText = {}
