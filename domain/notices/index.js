import {
  createNotice,
  editNotice,
  notices,
  withdrawNotice,
} from './notices.js';

export default {
  entities: [notices],
  commands: [createNotice, editNotice, withdrawNotice],
  auditActions: { other: ['noticePosted', 'noticeEdited', 'noticeWithdrawn'] },
};
