// Runs the server core as a child process of HostServer.ts. Commands arrive on stdin as
// NUL-terminated fields; replies and events leave on stdout as lines of JSON.

#include <cstdio>
#include <iostream>

#include "core/Server.hpp"

using namespace hearmark::transfer;

namespace {

std::string quoteJson(std::string_view text) {
  std::string result = "\"";
  for (const char character : text) {
    if (static_cast<unsigned char>(character) < ' ' || character == '"' || character == '\\') {
      char escape[7];
      std::snprintf(escape, sizeof escape, "\\u%04x", static_cast<unsigned char>(character));
      result += escape;
    } else {
      result += character;
    }
  }
  return result + '"';
}

std::string formatField(std::string_view name, std::string_view value) {
  return "," + quoteJson(name) + ":" + quoteJson(value);
}

std::string formatField(std::string_view name, uint64_t value) {
  return "," + quoteJson(name) + ":" + std::to_string(value);
}

void printMessage(std::string_view type, const std::string& fields = "") {
  // One call, because stdio keeps each call's output together across threads.
  std::printf("{\"type\":%s%s}\n", quoteJson(type).c_str(), fields.c_str());
  std::fflush(stdout);
}

void printUploadEvent(std::string_view type, const Upload& upload, const std::string& fields) {
  printMessage(type,
               formatField("uploadId", upload.id) + formatField("name", upload.name) + fields);
}

std::string_view getReasonName(FailureReason reason) {
  switch (reason) {
    case FailureReason::NotAudio:
      return "notAudio";
    case FailureReason::InsufficientStorage:
      return "insufficientStorage";
    case FailureReason::Interrupted:
      return "interrupted";
    case FailureReason::MalformedRequest:
      return "malformedRequest";
    case FailureReason::WriteFailed:
      return "writeFailed";
    case FailureReason::ServerStopped:
      return "serverStopped";
  }
  __builtin_unreachable();
}

ServerCallbacks createCallbacks() {
  ServerCallbacks callbacks;
  callbacks.onUploadProgress = [](const Upload& upload) {
    printUploadEvent("uploadProgress", upload,
                     formatField("bytesReceived", upload.bytesReceived) +
                         formatField("bytesTotal", upload.bytesTotal));
  };
  callbacks.onUploadDone = [](const Upload& upload, const std::string& path) {
    printUploadEvent("uploadDone", upload,
                     formatField("path", path) + formatField("mimeType", upload.mimeType) +
                         formatField("sizeBytes", upload.bytesReceived));
  };
  callbacks.onUploadFailed = [](const Upload& upload, FailureReason reason) {
    printUploadEvent("uploadFailed", upload, formatField("reason", getReasonName(reason)));
  };
  callbacks.onServerStopped = [](StopReason reason) {
    const bool isTimeout = reason == StopReason::StopTimeout;
    printMessage("serverStopped", formatField("reason", isTimeout ? "stopTimeout" : "socketError"));
  };
  return callbacks;
}

std::string readField() {
  std::string field;
  std::getline(std::cin, field, '\0');
  return field;
}

/** An empty field ends the list. */
std::vector<std::string> readFieldList() {
  std::vector<std::string> fields;
  for (std::string field = readField(); !field.empty(); field = readField()) {
    fields.push_back(field);
  }
  return fields;
}

/** An empty field means no duration. */
std::optional<std::chrono::milliseconds> readDuration() {
  const std::string field = readField();
  if (field.empty()) {
    return std::nullopt;
  }
  return std::chrono::milliseconds(std::stoll(field));
}

void startServer(Server& server) {
  ServerOptions options{
      .address = readField(),
      .preferredPort = static_cast<uint16_t>(std::stoul(readField())),
      .accessCode = readField(),
      .acceptedExtensions = readFieldList(),
      .temporaryDirectory = readField(),
      .reservedBytes = std::stoull(readField()),
      .pageHtml = readField(),
  };
  options.idleTimeout = readDuration().value_or(options.idleTimeout);
  try {
    printMessage("reply", formatField("port", server.start(options, createCallbacks())));
  } catch (const std::exception& error) {
    printMessage("reply", formatField("error", error.what()));
  }
}

void runCommand(const std::string& command, Server& server) {
  if (command == "start") {
    startServer(server);
  } else if (command == "stop") {
    server.stop();
    printMessage("reply");
  } else if (command == "acceptUpload") {
    server.completeUpload(readField(), std::nullopt);
  } else if (command == "rejectUpload") {
    const std::string uploadId = readField();
    server.completeUpload(uploadId, readField());
  } else if (command == "setStopTimeout") {
    server.setStopTimeout(readDuration());
  }
}

}  // namespace

int main() {
  Server server;
  for (std::string command = readField(); !command.empty(); command = readField()) {
    runCommand(command, server);
  }
}
