import { printToFileAsync } from 'expo-print'
import { createDevicePdfPrinter } from './pdfPrinter'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))

const REQUEST = { html: '<p>Report</p>', width: 595, height: 842 }

const { printToFile } = createDevicePdfPrinter()

beforeEach(() => {
    jest.mocked(printToFileAsync).mockResolvedValue({
        uri: 'file:///cache/1.pdf',
        numberOfPages: 1,
    })
})

it('resolves with the URI of the PDF', async () => {
    expect(await printToFile(REQUEST)).toBe('file:///cache/1.pdf')
})

it('prints at the requested page size regardless of the system font size', async () => {
    await printToFile(REQUEST)

    expect(printToFileAsync).toHaveBeenLastCalledWith({
        ...REQUEST,
        textZoom: 100,
    })
})

it('times out when the native call never settles', async () => {
    jest.useFakeTimers()
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(jest.fn()))

    const result = printToFile(REQUEST)
    jest.advanceTimersByTime(120_000)

    await expect(result).rejects.toThrow('timed out')
})
