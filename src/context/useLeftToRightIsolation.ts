import { getTextDirection } from '../domain/languages'
import { isolateLeftToRight } from '../domain/text'
import { useLanguage } from './useLanguage'

/** Returns a function that keeps a file or directory name left to right in a right-to-left interface. */
export function useLeftToRightIsolation(): (text: string) => string {
    const isRightToLeft = getTextDirection(useLanguage()) === 'rtl'
    return (text) => (isRightToLeft ? isolateLeftToRight(text) : text)
}
