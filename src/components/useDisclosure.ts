import { useState } from 'react'

interface Disclosure {
    readonly isOpen: boolean
    readonly onOpen: () => void
    readonly onClose: () => void
}

/** The open state of a dialog, sheet or menu. */
export function useDisclosure(): Disclosure {
    const [isOpen, setIsOpen] = useState(false)

    return {
        isOpen,
        onOpen: () => {
            setIsOpen(true)
        },
        onClose: () => {
            setIsOpen(false)
        },
    }
}
