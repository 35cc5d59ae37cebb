/** For labels and controls drawn over a photo. The contrast exceeds 4.5:1 over a white sky. */
export const PHOTO_OVERLAY_COLORS = {
    color: '#FFFFFF',
    backgroundColor: 'rgba(0, 0, 0, 0.62)',
}
