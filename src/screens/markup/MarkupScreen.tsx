import { Stack, useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { EmptyState, LoadingState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { ScreenHeader } from '../../components/ScreenHeader'
import { useDependencies } from '../../context/DependenciesContext'
import { useIsLibraryLoaded, usePhoto } from '../../context/usePhotos'
import type { MarkupShape } from '../../domain/markup'
import type { Photo } from '../../domain/photo'
import { readMarkup } from '../../workflows/library/readMarkup'
import { MarkupEditor } from './MarkupEditor'

interface StatusScreenProps {
    readonly children: ReactNode
}

function StatusScreen({ children }: StatusScreenProps): ReactNode {
    const { t } = useTranslation()

    return (
        <Screen header={<ScreenHeader title={t('markup.title')} />}>
            {children}
        </Screen>
    )
}

function UnavailableScreen(): ReactNode {
    const { t } = useTranslation()

    return (
        <StatusScreen>
            <EmptyState
                icon="image-off-outline"
                title={t('markup.unavailableTitle')}
                message={t('markup.unavailableMessage')}
            />
        </StatusScreen>
    )
}

type LoadState =
    | { readonly status: 'loading' | 'failed' }
    | {
          readonly status: 'loaded'
          readonly shapes: MarkupShape[]
      }

interface MarkupLoaderProps {
    readonly photo: Photo
    readonly originalPath: string
}

function MarkupLoader({ photo, originalPath }: MarkupLoaderProps): ReactNode {
    const { t } = useTranslation()
    const dependencies = useDependencies()
    const [state, setState] = useState<LoadState>({ status: 'loading' })
    const [hasOriginalFile] = useState(() =>
        dependencies.fileSystem.hasFile(originalPath),
    )
    const isLoading = state.status === 'loading'

    useEffect(() => {
        if (!isLoading) {
            return
        }
        readMarkup(dependencies, photo.id).then(
            (markup) => {
                setState({
                    status: 'loaded',
                    shapes: markup?.shapes ?? [],
                })
            },
            (error: unknown) => {
                dependencies.logger.logError(error)
                setState({ status: 'failed' })
            },
        )
    }, [dependencies, isLoading, photo.id])

    if (!hasOriginalFile) {
        return <UnavailableScreen />
    }
    if (state.status === 'loaded') {
        return (
            <MarkupEditor
                photo={photo}
                originalPath={originalPath}
                initialShapes={state.shapes}
            />
        )
    }
    return (
        <StatusScreen>
            {isLoading ? (
                <LoadingState />
            ) : (
                <EmptyState
                    icon="alert-circle-outline"
                    title={t('markup.loadFailed')}
                >
                    <ActionButton
                        label={t('common.retry')}
                        onPress={() => {
                            setState({ status: 'loading' })
                        }}
                    />
                </EmptyState>
            )}
        </StatusScreen>
    )
}

export function MarkupScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>()
    const photo = usePhoto(id)
    const isFullyLoaded = useIsLibraryLoaded()

    if (photo?.originalPath && photo.deletedAt === null) {
        return (
            <>
                {/* On iOS a stroke drawn from left to right would otherwise trigger the back gesture. */}
                <Stack.Screen options={{ gestureEnabled: false }} />
                <MarkupLoader
                    key={id}
                    photo={photo}
                    originalPath={photo.originalPath}
                />
            </>
        )
    }
    return photo || isFullyLoaded ? (
        <UnavailableScreen />
    ) : (
        <StatusScreen>
            <LoadingState />
        </StatusScreen>
    )
}
