import * as v from 'valibot';

import { DomainError } from '@/domain/errors/DomainError';

import { readLocalValue, writeLocalValue, type LocalValue } from '../localValues';
import type { ServiceContext } from '../ServiceContext';

const IS_PRO: LocalValue<boolean> = { key: 'isPro', schema: v.boolean(), defaultValue: false };

export function getIsPro(context: ServiceContext): Promise<boolean> {
  return readLocalValue(context, IS_PRO);
}

export function setIsPro(context: ServiceContext, isPro: boolean): Promise<void> {
  return writeLocalValue(context, IS_PRO, isPro);
}

export async function requirePro(context: ServiceContext): Promise<void> {
  if (!(await getIsPro(context))) throw new DomainError('proRequired');
}
