import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useState, type ReactNode } from "react";
import { useStore } from "zustand";

import type { AppServices } from "../services/createAppServices";
import { createQueryClient, invalidateTopics } from "./queryClient";

const ServicesContext = createContext<AppServices | undefined>(undefined);

type Props = { services: AppServices; children: ReactNode };

/** Provides the services and a query client that follows the changes to the shop's data. */
export function ServicesProvider({ services, children }: Props): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const shop = useStore(services.session.store, (session) => session.shop);

  useEffect(
    () => shop?.subscribe((topics) => invalidateTopics(queryClient, topics)),
    [shop, queryClient],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices must be called inside a ServicesProvider");
  return services;
}
