export { MilestoneScreen as default } from '@/screens/milestones/MilestoneScreen';
