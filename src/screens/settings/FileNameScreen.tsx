import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { HeaderAction } from '../../components/HeaderAction'
import { Screen, ScreenScrollView } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { SectionTitle } from '../../components/Section'
import { TextField } from '../../components/TextField'
import { ChipGroup, ToggleChip } from '../../components/ToggleChip'
import { useSettings, useSettingsUpdater } from '../../context/useSettings'
import { FILE_NAME_TOKENS, findUnknownToken } from '../../domain/fileNames'
import { MAX_NAME_GRAPHEMES } from '../../domain/limits'
import { DEFAULT_FILE_NAME_PATTERN } from '../../domain/settings'
import { exceedsGraphemeLimit } from '../../domain/text'
import { MONOSPACE_FONT_FAMILY } from '../../theme/fonts'
import { NextFilePathSection } from './NextFilePath'

function appendToken(pattern: string, token: string): string {
    const separator = pattern === '' || /[_\-. ]$/.test(pattern) ? '' : '_'
    return pattern + separator + token
}

/** Saves each valid pattern as it is typed. An invalid one stays in the field with its error. */
export function FileNameScreen(): ReactNode {
    const { t } = useTranslation()
    const settings = useSettings()
    const updateSettings = useSettingsUpdater()
    const [pattern, setPattern] = useState(settings.fileNamePattern)
    const unknownToken = findUnknownToken(pattern)

    function changePattern(fileNamePattern: string): void {
        setPattern(fileNamePattern)
        if (
            !findUnknownToken(fileNamePattern) &&
            !exceedsGraphemeLimit(fileNamePattern, MAX_NAME_GRAPHEMES)
        ) {
            updateSettings({ fileNamePattern })
        }
    }

    const header = (
        <ScreenHeader title={t('settings.fileName')}>
            <HeaderAction
                icon="restore"
                label={t('settings.resetPattern')}
                onPress={() => {
                    changePattern(DEFAULT_FILE_NAME_PATTERN)
                }}
            />
        </ScreenHeader>
    )

    return (
        <Screen header={header}>
            <ScreenScrollView>
                <TextField
                    label={t('settings.fileNamePattern')}
                    value={pattern}
                    placeholder={DEFAULT_FILE_NAME_PATTERN}
                    autoCapitalize="none"
                    autoCorrect={false}
                    maxGraphemeCount={MAX_NAME_GRAPHEMES}
                    errorText={
                        unknownToken
                            ? t('settings.unknownToken', {
                                  token: unknownToken,
                              })
                            : null
                    }
                    contentStyle={styles.pattern}
                    onChangeText={changePattern}
                />
                <SectionTitle>{t('settings.insertToken')}</SectionTitle>
                <ChipGroup>
                    {FILE_NAME_TOKENS.map((token) => (
                        <ToggleChip
                            key={token}
                            icon="plus"
                            label={t(`settings.tokens.${token}`)}
                            onPress={() => {
                                changePattern(appendToken(pattern, token))
                            }}
                        />
                    ))}
                </ChipGroup>
                <NextFilePathSection settings={settings} />
            </ScreenScrollView>
        </Screen>
    )
}

const styles = StyleSheet.create({
    pattern: { fontFamily: MONOSPACE_FONT_FAMILY },
})
