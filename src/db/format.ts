import * as v from 'valibot'

/** A field added later gets a schema default. Any other change needs a new version and a migration. */
const FORMAT_VERSION = 1

const EnvelopeSchema = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
)

export type StoredSchema<Value> = v.GenericSchema<unknown, Value>

export function serializeValue(data: unknown): string {
    return JSON.stringify({ version: FORMAT_VERSION, data })
}

/** Returns `null` if `text` is not JSON, has an unknown format version or does not match `schema`. */
export function deserializeValue<Value>(
    schema: StoredSchema<Value>,
    text: string,
): Value | null {
    const envelope = v.safeParse(EnvelopeSchema, text)
    if (!envelope.success) {
        return null
    }
    const value = v.safeParse(schema, envelope.output.data)
    return value.success ? value.output : null
}
