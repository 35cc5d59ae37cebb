import { getDaysRemaining } from './recycleBin'

describe('getDaysRemaining', () => {
    it.each([
        ['2026-12-01T12:00:00.000Z', 30],
        ['2027-01-01T12:00:00.000Z', 30],
        ['2027-01-02T12:00:00.000Z', 29],
        ['2027-01-31T11:59:59.999Z', 1],
        ['2027-01-31T12:00:00.000Z', 0],
        ['2027-06-01T12:00:00.000Z', 0],
    ])(
        'at %s is %d for a photo deleted at noon on 1 January 2027',
        (now, expected) => {
            expect(
                getDaysRemaining(
                    { deletedAt: '2027-01-01T12:00:00.000Z' },
                    Date.parse(now),
                ),
            ).toBe(expected)
        },
    )
})
