import { combineDateAndTime, getPresetTime } from './reminderTime'

it.each([
    ['in30Minutes', new Date(2027, 0, 31, 23, 2)],
    ['in1Hour', new Date(2027, 0, 31, 23, 32)],
    ['in3Hours', new Date(2027, 1, 1, 1, 32)],
    ['tomorrowMorning', new Date(2027, 1, 1, 9, 0)],
] as const)('resolves %s to a whole minute', (preset, expected) => {
    expect(
        getPresetTime(preset, new Date(2027, 0, 31, 22, 32, 7)).fireAt,
    ).toEqual(expected)
})

it('combines the date of one value with the time of another', () => {
    expect(
        combineDateAndTime(
            new Date(2027, 2, 3, 1, 2, 3),
            new Date(2027, 0, 8, 16, 45, 9),
        ),
    ).toEqual({
        preset: null,
        fireAt: new Date(2027, 2, 3, 16, 45),
    })
})
