import { useSyncExternalStore } from 'react';

import { CONTROLLER, DRUM_MACHINE } from '../fakes/fakePorts';
import type { FakeServices } from '../fakes/fakeServices';

import { ControllerSection } from './ControllerSection';
import { ScenarioSection } from './ScenarioSection';
import { PanelSection, PanelSwitch, SidePanel } from './SidePanel';

function HardwareSection({ fakes: { ports } }: { fakes: FakeServices }) {
  const hasDrumMachine = useSyncExternalStore(ports.onEndpointsChange, () =>
    ports.listOutputs().includes(DRUM_MACHINE),
  );
  const hasController = useSyncExternalStore(ports.onEndpointsChange, () =>
    ports.listInputs().includes(CONTROLLER),
  );
  return (
    <PanelSection title="Hardware">
      <PanelSwitch
        label={`${DRUM_MACHINE.name} plugged in`}
        value={hasDrumMachine}
        onChange={(isConnected) => ports.setDevices({ outputs: isConnected ? [DRUM_MACHINE] : [] })}
      />
      <PanelSwitch
        label={`${CONTROLLER.name} plugged in`}
        value={hasController}
        onChange={(isConnected) => ports.setDevices({ inputs: isConnected ? [CONTROLLER] : [] })}
      />
    </PanelSection>
  );
}

function NetworkSection({ fakes: { lifecycle, link, localNetwork } }: { fakes: FakeServices }) {
  const decision = useSyncExternalStore(localNetwork.onDecisionChange, () => localNetwork.decision);
  const linkStatus = useSyncExternalStore(link.onStatusChange, link.getStatus);
  const canConnect = decision === 'granted' && ['enabled', 'connected'].includes(linkStatus);

  /** Simulates leaving the app, changing the decision in Settings and returning. */
  function changeAccess(isGranted: boolean) {
    lifecycle.enterBackground();
    localNetwork.setDecision(isGranted ? 'granted' : 'denied');
    if (!isGranted && linkStatus === 'connected') link.setStatus('enabled');
    lifecycle.enterForeground();
  }

  return (
    <PanelSection
      title="Network"
      hint={canConnect ? undefined : 'A peer needs Link on and access allowed.'}
    >
      <PanelSwitch
        label="Local Network allowed"
        value={decision === 'granted'}
        onChange={changeAccess}
      />
      <PanelSwitch
        label="Link peer joined"
        value={linkStatus === 'connected'}
        isDisabled={!canConnect}
        onChange={(hasPeer) => link.setStatus(hasPeer ? 'connected' : 'enabled')}
      />
    </PanelSection>
  );
}

/** Drives the fakes of the standalone app. */
export function DevicePanel({ fakes }: { fakes: FakeServices }) {
  const { core, ports } = fakes;
  const inputId = useSyncExternalStore(ports.onInputChange, () => ports.getRouting().inputId);
  return (
    <SidePanel title="Simulated gear">
      <ControllerSection
        disabledReason={
          inputId === CONTROLLER.id ? undefined : `${CONTROLLER.name} is not the app’s input.`
        }
        onMessage={core.injectInput}
      />
      <HardwareSection fakes={fakes} />
      <NetworkSection fakes={fakes} />
      <ScenarioSection />
    </SidePanel>
  );
}
