import { I18nManager, StyleSheet, TextInput } from 'react-native'
import type { TextDirection } from '../../src/domain/languages'

/** Paper reads the direction from `I18nManager`, which is a constant in react-native-web. */
export function setI18nManagerDirection(direction: TextDirection): void {
    const constants = { isRTL: direction === 'rtl' }
    Object.assign(I18nManager, constants, { getConstants: () => constants })
}

/**
 * On a phone, unset and `left` text alignment mean the start of the layout direction. In CSS they mean
 * the start of the text's own direction and the physical left.
 */
function alignTextWithLayout(): void {
    // Registers the rule that Paper's Text shares, in case Paper has not been evaluated yet.
    StyleSheet.create({ text: { textAlign: 'left' } })
    document.head.insertAdjacentHTML(
        'beforeend',
        '<style>button { text-align: start }</style>',
    )

    const rules = [...document.styleSheets].flatMap((sheet) => [
        ...sheet.cssRules,
    ])
    for (const rule of rules) {
        if (
            rule instanceof CSSStyleRule &&
            ['start', 'left'].includes(rule.style.textAlign)
        ) {
            // A browser ignores the spelling that it does not support.
            rule.style.textAlign = '-webkit-match-parent'
            rule.style.textAlign = 'match-parent'
        }
    }
}

/** Adds the React Native behavior that the app relies on and react-native-web lacks. */
export function installPolyfills(): void {
    // BottomSheetTextInput calls this on blur.
    Object.assign(TextInput.State, {
        currentlyFocusedInput: () => document.activeElement,
    })
    alignTextWithLayout()
}
