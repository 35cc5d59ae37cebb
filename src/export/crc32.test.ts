import fc from 'fast-check'
import { crc32 } from 'node:zlib'
import { PROPERTY_SEED } from '../../test/propertyTests'
import { computeCrc32 } from './crc32'

describe('computeCrc32', () => {
    it('gives the standard check value', () => {
        expect(computeCrc32(Buffer.from('123456789'))).toBe(0xcbf43926)
    })

    it('agrees with zlib at every length and alignment', () => {
        fc.assert(
            fc.property(
                fc.uint8Array({ maxLength: 300, size: 'max' }),
                fc.nat(3),
                (array, byteOffset) => {
                    const bytes = array.subarray(byteOffset)

                    expect(computeCrc32(bytes)).toBe(crc32(bytes))
                },
            ),
            { seed: PROPERTY_SEED },
        )
    })
})
