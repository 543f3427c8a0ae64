// Exposes the portable core to Node for tests and benchmarks. `addon.ts` declares its types.

#include <napi.h>

#include <chrono>
#include <memory>
#include <mutex>

#include "host/HostPlayer.hpp"
#include "standalone/RealTimeThread.hpp"

using namespace mutabeat;
using Arguments = const Napi::CallbackInfo&;

namespace {

double readNumber(Napi::Value value) { return value.As<Napi::Number>().DoubleValue(); }
std::int64_t readInteger(Napi::Value value) { return value.As<Napi::Number>().Int64Value(); }
bool readBoolean(Napi::Value value) { return value.As<Napi::Boolean>().Value(); }
MidiMessage readMessage(Napi::Value value) {
  return unpackMessage(value.As<Napi::Number>().Uint32Value());
}

Napi::Value createArray(Napi::Env env, const std::vector<double>& values) {
  auto array = Napi::Array::New(env, values.size());
  for (std::uint32_t index = 0; index < values.size(); ++index) array.Set(index, values[index]);
  return array;
}

template <typename Callable>
void defineMethod(Napi::Object object, const char* name, Callable callable) {
  object.Set(name, Napi::Function::New(object.Env(), callable));
}

Nanoseconds getMonotonicTime() {
  return std::chrono::nanoseconds(std::chrono::steady_clock::now().time_since_epoch()).count();
}

/// Records three values per message: its packed bytes, its timestamp and the time of the call.
class RecordingOutput final : public MidiOutput, public HostOutput {
 public:
  void send(Destination, MidiMessage message, Nanoseconds timestamp) override {
    const std::lock_guard lock(mutex_);
    values_.insert(values_.end(),
                   {static_cast<double>(packMessage(message)), static_cast<double>(timestamp),
                    static_cast<double>(getMonotonicTime())});
  }

  void send(MidiMessage message, std::uint32_t sampleOffset) override {
    send({}, message, sampleOffset);
  }

  std::vector<double> takeValues() {
    const std::lock_guard lock(mutex_);
    return std::exchange(values_, {});
  }

 private:
  std::mutex mutex_;
  std::vector<double> values_;
};

/// Returns a signal that calls `callback` directly, for a player driven by the JavaScript thread.
UpdateSignal createDirectSignal(Napi::Value callback) {
  auto reference =
      std::make_shared<Napi::FunctionReference>(Napi::Persistent(callback.As<Napi::Function>()));
  return [reference](UpdateFlag flag) {
    reference->Call({Napi::Number::New(reference->Env(), flag)});
  };
}

Napi::Object wrapPlayer(Napi::Env env, std::shared_ptr<Player> player,
                        std::shared_ptr<RecordingOutput> output,
                        std::function<void()> applyRequests) {
  auto object = Napi::Object::New(env);
  defineMethod(object, "replaceBuffer", [=](Arguments args) {
    const auto values = args[0].As<Napi::Float64Array>();
    player->replaceBuffer({values.Data(), values.ElementLength()});
  });
  defineMethod(object, "sendPreviewNote", [=](Arguments args) {
    player->sendPreviewNote(readMessage(args[0]));
    applyRequests();
  });
  defineMethod(object, "getPosition", [=](Arguments args) {
    return createArray(args.Env(), player->getEncodedPosition());
  });
  defineMethod(object, "requestPositionUpdate",
               [=](Arguments args) { player->requestPositionUpdate(readInteger(args[0])); });
  defineMethod(object, "readMessages", [=](Arguments args) {
    const MessageLog& log = player->getLog(readBoolean(args[0]));
    return createArray(args.Env(), log.read(readInteger(args[1]), readInteger(args[2])));
  });
  defineMethod(object, "takeOutput",
               [=](Arguments args) { return createArray(args.Env(), output->takeValues()); });
  return object;
}

Napi::Object wrapStandalonePlayer(Napi::Env env, std::shared_ptr<StandalonePlayer> player,
                                  std::shared_ptr<RecordingOutput> output,
                                  std::function<void()> applyRequests) {
  player->setDestinations({Destination{}});
  auto object = wrapPlayer(env, player, output, applyRequests);
  const auto defineRequest = [&](const char* name, std::function<void(Napi::Value)> request) {
    defineMethod(object, name, [=](Arguments args) {
      request(args[0]);
      applyRequests();
    });
  };
  defineRequest("start", [=](Napi::Value) { player->start(); });
  defineRequest("stop", [=](Napi::Value) { player->stop(); });
  defineRequest("setTempo", [=](Napi::Value value) { player->setTempo(readNumber(value)); });
  defineRequest("setQuantum", [=](Napi::Value value) { player->setQuantum(readNumber(value)); });
  defineRequest("setLinkSelected",
                [=](Napi::Value value) { player->setLinkSelected(readBoolean(value)); });
  return object;
}

Napi::Value createSimulatedPlayer(Arguments args) {
  auto output = std::make_shared<RecordingOutput>();
  auto player = std::make_shared<StandalonePlayer>(*output, nullptr, createDirectSignal(args[0]));
  auto now = std::make_shared<Nanoseconds>(0);
  auto object = wrapStandalonePlayer(args.Env(), player, output, [=] { player->process(*now); });
  defineMethod(object, "process", [=](Arguments call) {
    *now = readInteger(call[0]);
    player->process(*now);
  });
  defineMethod(object, "receiveMessage",
               [=](Arguments call) { player->receiveMessage(readMessage(call[0]), *now); });
  return object;
}

Napi::Value createThreadedPlayer(Arguments args) {
  auto callback =
      Napi::ThreadSafeFunction::New(args.Env(), args[0].As<Napi::Function>(), "onUpdate", 0, 1);
  callback.Unref(args.Env());
  auto output = std::make_shared<RecordingOutput>();
  auto player = std::make_shared<StandalonePlayer>(*output, nullptr, [callback](UpdateFlag flag) {
    callback.NonBlockingCall([flag](Napi::Env env, Napi::Function function) {
      function.Call({Napi::Number::New(env, flag)});
    });
  });
  // The deleter keeps the player and its output alive until the thread has been joined.
  std::shared_ptr<RealTimeThread> thread(
      new RealTimeThread(*player, getMonotonicTime, [] {}),
      [player, output](RealTimeThread* pointer) { delete pointer; });
  return wrapStandalonePlayer(args.Env(), player, output, [thread] { thread->waitForCycle(); });
}

HostBlock readHostBlock(Napi::Object block) {
  return {.sampleTime = readNumber(block["sampleTime"]),
          .sampleRate = readNumber(block["sampleRate"]),
          .frameCount = static_cast<std::uint32_t>(readInteger(block["frameCount"])),
          .isMoving = readBoolean(block["isMoving"]),
          .tempo = readNumber(block["tempo"]),
          .beat = readNumber(block["beat"]),
          .isCycling = readBoolean(block["isCycling"]),
          .cycleStartBeat = readNumber(block["cycleStartBeat"]),
          .cycleEndBeat = readNumber(block["cycleEndBeat"]),
          .isOffline = readBoolean(block["isOffline"])};
}

Napi::Value createHostPlayer(Arguments args) {
  auto output = std::make_shared<RecordingOutput>();
  auto player = std::make_shared<HostPlayer>(*output, createDirectSignal(args[0]));
  auto object = wrapPlayer(args.Env(), player, output, [] {});
  defineMethod(object, "render",
               [=](Arguments call) { player->render(readHostBlock(call[0].As<Napi::Object>())); });
  defineMethod(object, "receiveMessage",
               [=](Arguments call) { player->receiveMessage(readMessage(call[0])); });
  return object;
}

Napi::Object initializeAddon(Napi::Env, Napi::Object exports) {
  defineMethod(exports, "createSimulatedPlayer", createSimulatedPlayer);
  defineMethod(exports, "createThreadedPlayer", createThreadedPlayer);
  defineMethod(exports, "createHostPlayer", createHostPlayer);
  defineMethod(exports, "getMonotonicTimeNs", [](Arguments args) {
    return Napi::Number::New(args.Env(), static_cast<double>(getMonotonicTime()));
  });
  return exports;
}

}  // namespace

NODE_API_MODULE(core, initializeAddon)
