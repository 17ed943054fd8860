export { ProjectsScreen as default } from '../screens/projects/projects-screen';
