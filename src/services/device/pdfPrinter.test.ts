import { printToFileAsync } from 'expo-print'
import { createDevicePdfPrinter } from './pdfPrinter'

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }))

const REQUEST = { html: '<p>Report</p>', width: 595, height: 842 }

const { printToFile } = createDevicePdfPrinter()

it('prints at the requested page size regardless of the system font size', async () => {
    jest.mocked(printToFileAsync).mockResolvedValue({
        uri: 'file:///cache/1.pdf',
        numberOfPages: 1,
    })

    expect(await printToFile(REQUEST)).toBe('file:///cache/1.pdf')
    expect(printToFileAsync).toHaveBeenCalledWith({ ...REQUEST, textZoom: 100 })
})

it('times out when the native call never settles', async () => {
    jest.useFakeTimers()
    jest.mocked(printToFileAsync).mockReturnValue(new Promise(jest.fn()))

    const result = printToFile(REQUEST)
    jest.advanceTimersByTime(120_000)

    await expect(result).rejects.toThrow('timed out')
})
