import type { ServerContext } from '../src/context.js';
import { adjustPoints } from '../src/rewards/points.service.js';
import { createUser, updateProfile } from '../src/users/users.service.js';
import { hashPassword } from '../src/auth/password-hash.service.js';

export const TEST_PASSWORD = 'godwit-dev-password';

export interface TestMember {
  email: string;
  name: string;
  pointsBalance: number;
  tierPoints: number;
  phone?: string;
  savedPlates?: string[];
}

/** One member of each tier. dev/README.md in the repository root lists them. */
export const SEEDED_MEMBERS: TestMember[] = [
  { email: 'base@example.com', name: 'Alex Chen', pointsBalance: 350, tierPoints: 350 },
  {
    email: 'silver@example.com',
    name: 'Sam Taylor',
    pointsBalance: 2500,
    tierPoints: 3200,
    phone: '021 555 0142',
    savedPlates: ['KWI482'],
  },
  {
    email: 'gold@example.com',
    name: 'Mānia Te Rangi',
    pointsBalance: 6400,
    tierPoints: 8400,
    savedPlates: ['TUI731', 'KEA206'],
  },
  {
    email: 'platinum@example.com',
    name: "Jordan O'Connor",
    pointsBalance: 14_200,
    tierPoints: 18_200,
    phone: '+61 491 570 156',
    savedPlates: ['GODWIT'],
  },
];

let passwordHashPromise: Promise<string> | undefined;

/** Creates a verified member with TEST_PASSWORD. Does nothing if `email` is registered. */
export async function createTestMember(
  { database, clock }: ServerContext,
  { email, name, pointsBalance, tierPoints, ...profile }: TestMember,
): Promise<void> {
  const passwordHash = await (passwordHashPromise ??= hashPassword(TEST_PASSWORD));
  const now = clock.now();

  await database.transaction(async transaction => {
    const user = await createUser(transaction, { email, name, passwordHash, createdAt: now });
    if (!user) return;
    await updateProfile(transaction, user.id, profile);
    if (pointsBalance === 0 && tierPoints === 0) return;
    await adjustPoints(transaction, {
      userId: user.id,
      delta: pointsBalance,
      tierPointsDelta: tierPoints,
      description: 'Opening balance',
      now,
    });
  });
}
