import * as v from 'valibot'

export const CompanySchema = v.object({
    companyName: v.optional(v.string(), ''),
    authorName: v.optional(v.string(), ''),
    /** A PNG that is never overwritten or deleted, because earlier photos refer to it. */
    logoPath: v.nullish(v.string(), null),
})

export type Company = v.InferOutput<typeof CompanySchema>
