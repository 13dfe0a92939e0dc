import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { refreshAfterPayment } from './payments';
import { usePurchase, usePurchases } from './purchases';
import { keptOffline } from './queryClient';

export const useFlights = search =>
  useQuery({
    queryKey: ['flights', search],
    queryFn: () => api.get('/flights', search),
  });

export const createBooking = fields => api.post('/bookings', fields);

// Kept for the airport, where there may be no signal.
export const useTrip = id => usePurchase('/bookings', id, keptOffline);

export const useTrips = () => usePurchases('/bookings', keptOffline);

export const useCancelTrip = id =>
  useMutation({
    mutationFn: () => api.post(`/bookings/${id}/cancel`),
    onSettled: refreshAfterPayment,
  });
