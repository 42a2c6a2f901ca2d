export { AddExpenseScreen as default } from '@/screens/expenses/ExpenseFormScreen';
