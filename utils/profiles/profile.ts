import { z } from 'zod';

import type { ControllerAddress } from '@/utils/controller/controllerClient';
import { MAX_PORT } from '@/utils/hosts/parsePort';

export const MAX_TARGET_COUNT = 16;
/** Applies to profile names and target labels. */
export const MAX_NAME_LENGTH = 40;
export const MAX_LOGIN_LENGTH = 64;
export const DEFAULT_PORT = 80;

export const routeSchema = z.enum(['direct', 'park']);

const targetSchema = z.object({
  id: z.string(),
  label: z.string().min(1).max(MAX_NAME_LENGTH),
  host: z.string().min(1),
  port: z.int().min(1).max(MAX_PORT),
  route: routeSchema,
  login: z.string().min(1).max(MAX_LOGIN_LENGTH),
  /** The password's key in the secure store, or null if no password is saved. */
  passwordRef: z.string().nullable(),
});

/** The stored form of a profile. A change to it needs a migration: see docs/storage.md. */
export const profileSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lastConnectedAt: z.iso.datetime().nullable(),
  targets: z.array(targetSchema).min(1).max(MAX_TARGET_COUNT),
});

export type Route = z.infer<typeof routeSchema>;
export type Target = z.infer<typeof targetSchema>;
export type Profile = z.infer<typeof profileSchema>;

/** An empty `password` stores none. */
export type NewTarget = Omit<Target, 'id' | 'passwordRef'> & { password: string };
export type NewProfile = { name: string; targets: NewTarget[] };

/** A null `id` adds a target. An empty `password` keeps the saved password of target `id`. */
type TargetUpdate = NewTarget & { id: string | null };
export type ProfileUpdate = { name: string; targets: TargetUpdate[] };

export const ROUTE_LABELS: Record<Route, string> = { direct: 'Direct', park: 'Park network' };

export const ROUTE_OPTIONS = routeSchema.options.map((value) => ({
  value,
  label: ROUTE_LABELS[value],
}));

export function formatAddress({ host, port }: ControllerAddress): string {
  return port === DEFAULT_PORT ? host : `${host}:${port}`;
}

export function formatAddressAndRoute(target: Pick<Target, 'host' | 'port' | 'route'>): string {
  return `${formatAddress(target)} · ${ROUTE_LABELS[target.route]}`;
}
