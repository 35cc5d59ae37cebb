import { useEffect, type ReactNode } from 'react'
import { Portal } from 'react-native-paper'
import { createStore, useStore } from 'zustand'

const modalCountStore = createStore(() => 0)

export function useHasOpenModal(): boolean {
    return useStore(modalCountStore, (count) => count > 0)
}

interface ModalPortalProps {
    readonly children: ReactNode
}

/** A `Portal` that `useHasOpenModal` reports while it is mounted. */
export function ModalPortal({ children }: ModalPortalProps): ReactNode {
    useEffect(() => {
        modalCountStore.setState((count) => count + 1)
        return () => {
            modalCountStore.setState((count) => count - 1)
        }
    }, [])

    return <Portal>{children}</Portal>
}
