import * as v from 'valibot';
import { OPS } from '@/core';

// Schemas for the fields that several stored records share.
export const count = v.pipe(v.number(), v.integer(), v.minValue(0));
export const time = v.number();
export const day = v.pipe(v.string(), v.isoDate());
export const textOrNull = v.nullable(v.string());
export const op = v.picklist(OPS);
