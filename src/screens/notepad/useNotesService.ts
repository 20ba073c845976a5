import { createServiceHook } from '../../context/PlatformContext';
import { createNotesService } from '../../services/notes/notesService';

export const useNotesService = createServiceHook(createNotesService);
