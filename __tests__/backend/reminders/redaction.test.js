import { it } from 'node:test';
import { expect } from 'expect';
import { describeContract } from '../../support/contractSuite.js';
import { editTestMember } from '../../support/modules/accounts.js';
import { createTask } from '../../support/modules/checks.js';
import { postOrder } from '../../support/modules/orders.js';

describeContract(
  'reminder redaction',
  { now: '2027-01-07T02:00:00Z' },
  fixture => {
    it('erases what a clerk who became a guard may no longer read', async () => {
      const { manager, clerk, secondClerk } = fixture;
      await postOrder(manager, {
        type: 'complaint',
        title: 'Noisy neighbour',
        priority: 'urgent',
      });
      await postOrder(manager, { title: 'Own order', assigneeId: clerk.id });
      await editTestMember(manager, clerk, { roles: ['security'] });
      for (const path of ['/reminders', '/sync']) {
        const text = JSON.stringify(await clerk.get(path));
        expect(text).not.toContain('Noisy neighbour');
        expect(text).toContain('Own order');
      }
      expect(await secondClerk.get('/reminders')).toMatchObject([
        { text: 'Noisy neighbour' },
      ]);
    });

    it('erases and syncs the reminder of a record that left its reader', async () => {
      const { manager, guard, secondGuard } = fixture;
      const task = await createTask(manager, {
        kind: 'quality',
        assigneeId: guard.id,
      });
      const { cursor, changes } = await guard.get('/sync');
      expect(changes.reminders).toMatchObject([{ text: task.name }]);
      await manager.post(`/check-tasks/${task.id}/assign`, {
        version: task.version,
        assigneeId: secondGuard.id,
      });
      expect(
        (await guard.get(`/sync?cursor=${cursor}`)).changes.reminders,
      ).toMatchObject([{ kind: 'redacted', text: null, actorId: null }]);
    });
  },
);
