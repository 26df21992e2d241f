import { PayPeriodScreen } from '../../screens/admin/payroll/PayPeriodScreen';
import { PayrollScreen } from '../../screens/admin/payroll/PayrollScreen';
import { MyPayScreen } from '../../screens/employee/pay/MyPayScreen';
import { PayslipScreen } from '../../screens/employee/pay/PayslipScreen';

export const payrollRoutes = [
  { name: 'Payroll', path: 'payroll', component: PayrollScreen, permission: 'payroll.read' },
  {
    name: 'PayPeriod',
    path: 'payroll/:id',
    component: PayPeriodScreen,
    permission: 'payroll.read',
  },
  { name: 'Payslip', path: 'payslips/:id', component: PayslipScreen },
  { name: 'MyPay', path: 'pay', component: MyPayScreen },
];
