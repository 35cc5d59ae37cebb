import { buildPhoto } from '../../test/builders/photos'
import { formatShortHash, getPhotoHistory } from './integrity'
import type { Photo } from './photo'

const EDITED_AT = '2027-01-09T08:00:00.000Z'

function listHistoryHashes(overrides: Partial<Photo>) {
    return getPhotoHistory(buildPhoto(overrides)).map(
        ({ type, savedFiles }) => [
            type,
            ...savedFiles.map(({ sha256 }) => sha256),
        ],
    )
}

describe('formatShortHash', () => {
    it('groups the first twelve digits', () => {
        expect(formatShortHash('9f2c41a7b0d3e5f6a7b8')).toBe('9F2C 41A7 B0D3')
    })
})

describe('getPhotoHistory', () => {
    it('lists each file under the event that produced it', () => {
        const history = listHistoryHashes({
            originalSha256: 'original',
            versions: [
                { revision: 1, sha256: 'first' },
                { revision: 2, sha256: 'second' },
            ],
            edits: [{ type: 'scan', editedAt: EDITED_AT, revision: 2 }],
        })

        expect(history).toEqual([
            ['capture', 'original', 'first'],
            ['scan', 'second'],
        ])
    })

    it('lists one render of two edits under the later edit', () => {
        const history = listHistoryHashes({
            versions: [
                { revision: 1, sha256: 'first' },
                { revision: 3, sha256: 'second' },
            ],
            edits: [
                { type: 'note', editedAt: EDITED_AT, revision: 2 },
                { type: 'markup', editedAt: EDITED_AT, revision: 3 },
            ],
        })

        expect(history).toEqual([
            ['capture', 'first'],
            ['note'],
            ['markup', 'second'],
        ])
    })

    it('lists no file for a note edit that changed only the record', () => {
        const history = listHistoryHashes({
            source: 'imported',
            versions: [{ revision: 1, sha256: 'first' }],
            edits: [{ type: 'note', editedAt: EDITED_AT, revision: 1 }],
        })

        expect(history).toEqual([['import', 'first'], ['note']])
    })
})
