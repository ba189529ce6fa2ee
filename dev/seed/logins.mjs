export const TEST_PASSWORD = 'entente-dev-password';

function defineUser(name, email, role) {
  return { name, email, role, password: TEST_PASSWORD };
}

export const USERS = {
  sanne: defineUser('Sanne Visser', 'sanne@kompas.example', 'sales'),
  daan: defineUser('Daan Mulder', 'daan@kompas.example', 'sales'),
  manager: defineUser('Ingrid Solberg', 'ingrid@kompas.example', 'manager'),
  marketing: defineUser('Yusuf Demir', 'yusuf@kompas.example', 'marketing'),
  admin: defineUser('Femke Jansen', 'femke@kompas.example', 'admin'),
};

export const SEEDED_WORKSPACE = { name: 'Kompas Sensing', currency: 'EUR', admin: USERS.admin };

export const EMPTY_WORKSPACE = {
  name: 'Linden Studio',
  currency: 'EUR',
  admin: defineUser('Noor Linden', 'noor@linden.example', 'admin'),
};
