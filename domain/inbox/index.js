import {
  createReportLink,
  reportLinks,
  revokeReportLink,
} from './reportLinks.js';
import {
  acceptReport,
  declineReport,
  joinReport,
  residentReports,
} from './residentReports.js';
import { setResidentSettings } from './settings.js';
import { shareTrackingLink, trackingLinks } from './trackingLinks.js';

export default {
  entities: [reportLinks, residentReports, trackingLinks],
  commands: [
    createReportLink,
    revokeReportLink,
    joinReport,
    declineReport,
    shareTrackingLink,
    setResidentSettings,
  ],
  triggers: [acceptReport],
  auditActions: {
    other: [
      'posterCreated',
      'posterRevoked',
      'reportDeclined',
      'trackingLinkShared',
      'residentSettingsChanged',
    ],
  },
  reminderKinds: ['resident-report'],
};
