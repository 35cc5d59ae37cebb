import { formatExportFileName } from './exportFileName'

describe('formatExportFileName', () => {
    it.each([
        ['Weekly inspection', 'Weekly inspection.pdf'],
        ['../Site: A/B?', 'Site AB.pdf'],
        ['विहीर', 'विहीर.pdf'],
        ['..', 'Trigpoint.pdf'],
    ])('names %j as %j', (name, expected) => {
        expect(formatExportFileName(name, 'pdf')).toBe(expected)
    })

    it('pads a part number to the width of the part count', () => {
        expect(formatExportFileName('Bridge', 'pdf', 2, 10)).toBe(
            'Bridge (02).pdf',
        )
    })
})
