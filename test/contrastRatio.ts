/** The WCAG relative luminance of `#RRGGBB` or `#RRGGBBAA` over a gray of `photoLevel` in [0, 1]. */
function getRelativeLuminance(color: string, photoLevel: number) {
    const [red = 0, green = 0, blue = 0, alpha = 1] = Array.from(
        color.matchAll(/\w\w/g),
        ([hex]) => parseInt(hex, 16) / 255,
    )
    function linearizeChannel(channel: number) {
        const value = channel * alpha + photoLevel * (1 - alpha)
        return value <= 0.04045
            ? value / 12.92
            : ((value + 0.055) / 1.055) ** 2.4
    }
    return (
        0.2126 * linearizeChannel(red) +
        0.7152 * linearizeChannel(green) +
        0.0722 * linearizeChannel(blue)
    )
}

/** The WCAG contrast ratio. For a translucent color, the lower of the ratios over black and over white. */
export function getMinContrastRatio(foreground: string, background: string) {
    const ratios = [0, 1].map((photoLevel) => {
        const ratio =
            (getRelativeLuminance(foreground, photoLevel) + 0.05) /
            (getRelativeLuminance(background, photoLevel) + 0.05)
        return Math.max(ratio, 1 / ratio)
    })
    return Math.min(...ratios)
}
