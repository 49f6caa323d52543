import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  getSimulation,
  updateSimulation,
  type Simulation,
} from '../../standIns/browser/simulation';

const queryKey = ['simulation'];

export function useSimulation() {
  const queryClient = useQueryClient();
  const { data: simulation } = useQuery({
    queryKey,
    queryFn: getSimulation,
    initialData: getSimulation,
  });

  function changeSimulation(changes: Partial<Simulation>) {
    updateSimulation(changes);
    queryClient.setQueryData(queryKey, getSimulation());
  }

  return [simulation, changeSimulation] as const;
}
