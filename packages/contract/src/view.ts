/** The kinds of value that answers are made of. Their schemas give types and OpenAPI, and tests hold answers to them. */
import { array, boolean, type ISchema, number, type ObjectShape, object, string } from 'yup'

export const text = string().defined()
export const id = text.meta({ format: 'uuid' })
export const instant = text.meta({ format: 'date-time' })
export const calendarDate = text.meta({ format: 'date' })
export const flag = boolean().defined()
export const count = number().defined()

export const oneOf = <Value extends string>(values: readonly Value[]) => text.oneOf(values)
export const shape = <Shape extends ObjectShape>(fields: Shape) => object(fields).noUnknown().defined()
export const listOf = <Item>(item: ISchema<Item>) => array(item).defined()
export const pageOf = <Item>(item: ISchema<Item>) => shape({ items: listOf(item), next: text.nullable() })

export const done = shape({})
