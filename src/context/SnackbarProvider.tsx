import { createContext, use, useState, type ReactNode } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'
import { Snackbar } from 'react-native-paper'

interface SnackbarMessage {
    readonly text: string
    readonly action?: { readonly label: string; readonly onPress: () => void }
}

type ShowSnackbar = (message: SnackbarMessage) => void

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 80
const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 8000

const SnackbarContext = createContext<ShowSnackbar | null>(null)

interface SnackbarProviderProps {
    readonly children: ReactNode
}

export function SnackbarProvider({
    children,
}: SnackbarProviderProps): ReactNode {
    const [message, setMessage] = useState<SnackbarMessage | null>(null)
    // As a key, it restarts the timer for each message.
    const [messageCount, setMessageCount] = useState(0)

    const showSnackbar: ShowSnackbar = (nextMessage) => {
        setMessage(nextMessage)
        setMessageCount((count) => count + 1)
        // The snackbar's live region is Android-only.
        if (Platform.OS === 'ios') {
            AccessibilityInfo.announceForAccessibility(nextMessage.text)
        }
    }

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            {message && (
                <Snackbar
                    key={messageCount}
                    visible
                    action={message.action}
                    duration={
                        message.action ? DURATION_WITH_ACTION_MS : DURATION_MS
                    }
                    wrapperStyle={{ bottom: BOTTOM_OFFSET }}
                    onDismiss={() => {
                        setMessage((current) =>
                            current === message ? null : current,
                        )
                    }}
                >
                    {message.text}
                </Snackbar>
            )}
        </SnackbarContext>
    )
}

export function useSnackbar(): ShowSnackbar {
    const showSnackbar = use(SnackbarContext)
    if (!showSnackbar) {
        throw new Error('useSnackbar requires a SnackbarProvider ancestor')
    }
    return showSnackbar
}
