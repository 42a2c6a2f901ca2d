export { EditExpenseScreen as default } from '@/screens/expenses/ExpenseFormScreen';
