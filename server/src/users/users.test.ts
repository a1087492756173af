import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/create-member.js';
import { createTestContext } from '../../test/test-context.js';
import { profileUpdateSchema } from './users.dto.js';

describe('profileUpdateSchema', () => {
  it.each(['Mānia Te Rangi', "Seán O'Brien", 'D’Arcy Smith-Jones', '王小明', 'Fa‘amanu'])(
    'accepts the name %s',
    name => {
      expect(profileUpdateSchema.parse({ name })).toEqual({ name });
    },
  );

  it.each([
    '021 123 4567',
    '(09) 275 0789',
    '+61 412 345 678',
    '+1 (415) 555-0132',
    '+44 (0)20 7946 0958',
    '(+685) 21234',
    '0033.6.12.34.56.78',
  ])('accepts the phone number %s', phone => {
    expect(profileUpdateSchema.parse({ phone })).toEqual({ phone });
  });

  it('removes the direction marks of a phone number copied from a contact card', () => {
    expect(profileUpdateSchema.parse({ phone: '\u202a+64\u00a021 123\u20114567\u202c' })).toEqual({
      phone: '+64 21 123-4567',
    });
  });

  it.each(['12345', 'call me', '021+1234567', '1'.repeat(18)])(
    'rejects the phone number %s',
    phone => {
      expect(profileUpdateSchema.safeParse({ phone }).success).toBe(false);
    },
  );

  it('normalises plates and removes duplicates', () => {
    expect(profileUpdateSchema.parse({ savedPlates: ['xyz 789', 'XYZ-789', ' a1 '] })).toEqual({
      savedPlates: ['XYZ789', 'A1'],
    });
  });

  it.each(['', 'ABCD1234', 'AB!123'])('rejects the plate "%s"', plate => {
    expect(profileUpdateSchema.safeParse({ savedPlates: [plate] }).success).toBe(false);
  });
});

describe('PATCH /me', () => {
  it('changes the given fields and keeps the others', async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context, { phone: '021 123 4567' });

    await api
      .patch('/me')
      .set(member.headers)
      .send({ savedPlates: ['kwi 482'] });

    expect((await api.get('/me').set(member.headers)).body).toMatchObject({
      name: 'Sam Taylor',
      phone: '021 123 4567',
      savedPlates: ['KWI482'],
    });
  });

  it('removes the phone number when it is blank', async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context, { phone: '021 123 4567' });

    const response = await api.patch('/me').set(member.headers).send({ phone: ' ' });

    expect(response.body.phone).toBeNull();
  });

  it('ignores fields that a member may not change', async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context, { email: 'sam@example.com' });
    const update = { tier: 'Platinum', pointsBalance: 9000, email: 'x@example.com' };

    const response = await api.patch('/me').set(member.headers).send(update);

    expect(response.body).toMatchObject({
      tier: 'Base',
      pointsBalance: 0,
      email: 'sam@example.com',
    });
  });

  it("does not change another member's profile", async () => {
    const { api, context } = await createTestContext();
    const [member, otherMember] = [await createMember(context), await createMember(context)];

    await api.patch('/me').set(member.headers).send({ id: otherMember.id, name: 'Changed' });

    expect((await api.get('/me').set(otherMember.headers)).body.name).toBe('Sam Taylor');
  });
});
