import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { NavigationRow } from '../../components/ListRow'
import { Section } from '../../components/Section'
import { TextInputDialog } from '../../components/TextInputDialog'
import { useDisclosure } from '../../components/useDisclosure'
import { useDependencies } from '../../context/DependenciesContext'
import { useSettings } from '../../context/useSettings'
import { MAX_NOTE_GRAPHEMES } from '../../domain/limits'

export function PermanentNoteSection(): ReactNode {
    const { t } = useTranslation()
    const { settingsStore } = useDependencies()
    const { permanentNote } = useSettings()
    const dialog = useDisclosure()

    return (
        <Section title={t('notes.permanent')}>
            <NavigationRow
                icon="pin-outline"
                title={permanentNote || t('notes.permanentEmpty')}
                description={t('notes.permanentDescription')}
                onPress={dialog.onOpen}
            />
            {dialog.isOpen && (
                <TextInputDialog
                    multiline
                    title={t('notes.permanent')}
                    label={t('notes.label')}
                    initialText={permanentNote}
                    maxGraphemeCount={MAX_NOTE_GRAPHEMES}
                    onSave={(text) =>
                        settingsStore.updateState({ permanentNote: text })
                    }
                    onClose={dialog.onClose}
                />
            )}
        </Section>
    )
}
