// The demo company's staff. All names are made up. `pay` is an hourly rate or an annual salary.
const ROWS = [
  ['amara', 'Amara Okafor', 'admin', null, 'People and payroll lead', 78_000],
  ['henrik', 'Henrik Lindqvist', 'hod', null, 'Head of operations', 112_000],
  ['marcus', 'Marcus Bell', 'manager', 'Warehouse', 'Warehouse manager', 68_000],
  ['elena', 'Elena Petrova', 'employee', 'Warehouse', 'Picker', 20],
  ['jose', 'José Álvarez', 'employee', 'Warehouse', 'Forklift operator', 23.5],
  ['tamsin', 'Tamsin Clarke', 'employee', 'Warehouse', 'Packer', 19],
  ['kofi', 'Kofi Mensah', 'employee', 'Warehouse', 'Receiving clerk', 21.25],
  ['linh', 'Linh Nguyễn', 'employee', 'Warehouse', 'Inventory controller', 24],
  ['owen', 'Owen Gallagher', 'employee', 'Warehouse', 'Picker', 19.5],
  ['samira', 'Samira Haddad', 'employee', 'Warehouse', 'Packer', 19],
  ['dmitri', 'Dmitri Volkov', 'employee', 'Warehouse', 'Night loader', 22.75],
  ['priya', 'Priya Raman', 'manager', 'Delivery', 'Fleet manager', 71_000],
  ['caleb', 'Caleb Whitfield', 'employee', 'Delivery', 'Driver', 25],
  ['ines', 'Inês Carvalho', 'employee', 'Delivery', 'Driver', 25],
  ['yusuf', 'Yusuf Aydın', 'employee', 'Delivery', 'Driver', 24.5],
  ['grace', 'Grace Kimani', 'employee', 'Delivery', 'Dispatcher', 23],
  ['tomasz', 'Tomasz Wróbel', 'employee', 'Delivery', 'Mechanic', 29],
  ['noah', 'Noah Fitzgerald', 'employee', 'Delivery', 'Driver', 24],
  ['hana', 'Hana Sato', 'manager', 'Customer care', 'Customer care manager', 64_000],
  ['zoe', 'Zoë Marchand', 'employee', 'Customer care', 'Support agent', 21],
  ['andre', 'André Thompson', 'employee', 'Customer care', 'Support agent', 21],
  ['mei', 'Mei-Ling Castellanos-Wu', 'employee', 'Customer care', 'Account coordinator', 52_000],
  ['ravi', 'Ravi Deshmukh', 'employee', 'Customer care', 'Returns specialist', 22],
  ['freya', 'Freya Olsen', 'employee', 'Customer care', 'Support agent', 20.5],
  ['isaac', 'Isaac Rosen', 'employee', 'Customer care', 'Support agent', 20.5],
];

export const DEMO_PEOPLE = ROWS.map(([key, fullName, role, teamName, jobTitle, pay]) => ({
  key,
  email: `${key}@harborline.example`,
  fullName,
  role,
  teamName,
  jobTitle,
  pay,
}));

const ROLE_LABEL_BY_KEY = {
  elena: 'Employee',
  marcus: 'Manager',
  amara: 'Admin',
  henrik: 'Head of department',
};

export const DEMO_LOGINS = Object.entries(ROLE_LABEL_BY_KEY).map(([key, roleLabel]) => ({
  ...DEMO_PEOPLE.find(person => person.key === key),
  roleLabel,
}));
