export const DEMO_STAFF = {
  manager: {
    name: 'Grace Lin',
    email: 'manager@example.com',
    phone: '+12025550101',
    roles: ['manager'],
  },
  technician: {
    name: 'Marco Silva',
    email: 'technician@example.com',
    phone: '+12025550102',
    roles: ['repair'],
  },
  secondTechnician: {
    name: 'Wei Zhang',
    email: 'technician2@example.com',
    phone: '+12025550103',
    roles: ['repair'],
  },
  clerk: {
    name: 'Amina Yusuf',
    email: 'clerk@example.com',
    phone: '+12025550104',
    roles: ['service'],
  },
  secondClerk: {
    name: 'Hannah Berg',
    email: 'clerk2@example.com',
    phone: '+12025550105',
    roles: ['service'],
  },
  inspector: {
    name: 'Priya Nair',
    email: 'inspector@example.com',
    phone: '+12025550106',
    roles: ['quality'],
  },
  guard: {
    name: 'Daniel Okafor',
    email: 'guard@example.com',
    phone: '+12025550107',
    roles: ['security'],
  },
  secondGuard: {
    name: 'Tomas Novak',
    email: 'guard2@example.com',
    phone: '+12025550108',
    roles: ['security'],
  },
  accountant: {
    name: 'Sofia Marin',
    email: 'finance@example.com',
    phone: '+12025550121',
    roles: ['finance'],
  },
  groundskeeper: {
    name: 'Joseph Mensah',
    email: 'grounds@example.com',
    phone: '+12025550122',
    roles: ['grounds'],
  },
};
