export { PlantDoctorScreen as default } from '@/screens/plantDoctor/PlantDoctorScreen';
